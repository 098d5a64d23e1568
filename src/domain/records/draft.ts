import type { RecordForm, RecordType } from '.';

/** An open form: all that is needed to save it, or to show it again after the app was killed. */
export interface Draft {
  /** Made when the form opens, so that a double tap on Save makes one record. */
  id: string;
  type: RecordType;
  purpose: 'new' | 'edit' | 'followUp' | 'copy';
  form: RecordForm;
  /** The record that a follow-up was opened from. */
  followsId?: string;
}
