import { KINDS, type RecordType } from '../../domain/records';
import { IconTile } from '../../ui/Icon';
import { KIND_LOOKS } from './kindLooks';

interface Props {
  type: RecordType;
  hasLapsed: boolean;
  size: number;
}

/** What protects a property is green, so it stands out on a timeline among what was only noted. */
export function KindTile({ type, hasLapsed, size }: Props) {
  const tone = KINDS[type].reminder ? 'good' : 'neutral';
  return <IconTile glyph={KIND_LOOKS[type].icon} tone={hasLapsed ? 'danger' : tone} size={size} />;
}
