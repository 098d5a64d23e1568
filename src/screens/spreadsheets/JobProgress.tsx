import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';

interface Props {
  label: string;
  job: { progress: number; cancel: () => void };
}

/** Takes the place of a footer's buttons while their job runs. */
export function JobProgress({ label, job }: Props) {
  return (
    <>
      <ProgressBar label={label} fraction={job.progress} />
      <Button label="Cancel" variant="plain" onPress={job.cancel} />
    </>
  );
}
