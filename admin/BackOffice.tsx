import { RuntimeProvider } from '@/components/RuntimeProvider';
import type { CoreServices } from '@/services/Services';

import { EditorGate } from './auth/EditorGate';
import { BackOfficeNavigation } from './navigation/BackOfficeNavigation';

export function BackOffice({ services }: { services: CoreServices }) {
  return (
    <RuntimeProvider services={services}>
      <EditorGate>
        <BackOfficeNavigation />
      </EditorGate>
    </RuntimeProvider>
  );
}
