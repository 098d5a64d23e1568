import type { StatusLabel } from '../../domain/status';
import { Badge } from '../../ui/Badge';
import { Inline } from '../../ui/layout';

interface Props {
  planned: boolean;
  status: StatusLabel | null;
}

export function StatusBadges({ planned, status }: Props) {
  if (!planned && !status) return null;
  return (
    <Inline gap="xs" style={{ maxWidth: '100%' }}>
      {planned && <Badge text="Planned" tone="neutral" />}
      {status && <Badge {...status} />}
    </Inline>
  );
}
