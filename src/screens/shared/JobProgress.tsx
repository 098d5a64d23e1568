import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';

interface Props {
  label: string;
  progress: number;
  cancel: () => void;
}

/** Takes the place of the buttons while their job runs. */
export function JobProgress({ label, progress, cancel }: Props) {
  return (
    <>
      <ProgressBar label={label} fraction={progress} />
      <Button label="Cancel" variant="plain" onPress={cancel} />
    </>
  );
}
