import { useState } from 'react';

import { SectionHeader, SegmentedControl, Stack } from '@/components/ui';

import {
  getServiceBehavior,
  SERVICE_BEHAVIORS,
  setServiceBehavior,
  type ServiceBehaviors,
} from './serviceBehaviors';

const OPTIONS = SERVICE_BEHAVIORS.map((behavior) => ({ value: behavior, label: behavior }));

export function BehaviorControl({ title, service }: { title: string; service: keyof ServiceBehaviors }) {
  const [behavior, setBehavior] = useState(getServiceBehavior(service));
  return (
    <Stack gap="xs">
      <SectionHeader title={title} />
      <SegmentedControl
        label={title}
        options={OPTIONS}
        value={behavior}
        onChange={(selectedBehavior) => {
          setServiceBehavior(service, selectedBehavior);
          setBehavior(selectedBehavior);
        }}
      />
    </Stack>
  );
}
