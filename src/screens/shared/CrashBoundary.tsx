import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { explainFault } from '../../domain/errors';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { Hint } from '../../ui/Text';

interface Props {
  onRetry?: () => void;
  onBack?: () => void;
  children: ReactNode;
}

export function CrashBoundary({ onRetry, onBack, children }: Props) {
  return (
    <ErrorBoundary
      onReset={onRetry}
      fallbackRender={({ error, resetErrorBoundary }) => (
        <Screen>
          <EmptyState
            icon={TriangleAlert}
            tone="danger"
            title="Something went wrong"
            message="This screen could not be shown. Your saved records have not been changed."
          >
            <Button label="Try again" onPress={resetErrorBoundary} />
            {onBack && <Button label="Go back" variant="plain" onPress={onBack} />}
          </EmptyState>
          <Hint centered selectable>
            {explainFault(error)}
          </Hint>
        </Screen>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
