import Bug from 'lucide-react-native/icons/bug';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SprayCan from 'lucide-react-native/icons/spray-can';
import type { ComponentType } from 'react';
import type { RecordType } from '../../domain/records';
import type { Glyph } from '../../ui/Icon';
import { ContractFields } from './kinds/ContractFields';
import { InspectionFields } from './kinds/InspectionFields';
import { NoticeFields } from './kinds/NoticeFields';
import { SightingFields } from './kinds/SightingFields';
import { TreatmentFields } from './kinds/TreatmentFields';

interface KindLook {
  icon: Glyph;
  purpose: string;
  Fields: ComponentType;
}

/** The screens' half of each kind of record. The domain's half is `KINDS`. */
export const KIND_LOOKS: Record<RecordType, KindLook> = {
  treatment: {
    icon: SprayCan,
    purpose: 'What was applied, and when it is due again',
    Fields: TreatmentFields,
  },
  sighting: { icon: Bug, purpose: 'A pest, or signs of one', Fields: SightingFields },
  contract: {
    icon: ShieldCheck,
    purpose: 'A termite bond, warranty or service plan',
    Fields: ContractFields,
  },
  inspection: {
    icon: ClipboardCheck,
    purpose: 'What an inspector found',
    Fields: InspectionFields,
  },
  notice: {
    icon: MessageSquareText,
    purpose: 'Who was told, and their reply',
    Fields: NoticeFields,
  },
};
