import { useState } from 'react';

import { ActionGroup } from './ActionGroup';
import {
  getServiceBehavior,
  SERVICE_BEHAVIORS,
  setServiceBehavior,
  type ServiceBehaviors,
} from './serviceBehaviors';

export function BehaviorControl({ title, service }: { title: string; service: keyof ServiceBehaviors }) {
  const [behavior, setBehavior] = useState(getServiceBehavior(service));
  return (
    <ActionGroup
      title={title}
      values={SERVICE_BEHAVIORS}
      selectedValue={behavior}
      onSelect={(selectedBehavior) => {
        setServiceBehavior(service, selectedBehavior);
        setBehavior(selectedBehavior);
      }}
    />
  );
}
