import type { Problem } from '@eme/protocol/core/errors';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '@/components/Button';
import { Screen, ScrollColumn } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Spinner } from '@/components/Spinner';
import { isPassing } from '@/components/toasts';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useErrorTexts } from '@/core/i18n/error-texts';
import { goBack } from '@/core/navigation/navigator';
import { StepScreen } from './StepScreen';

interface Props {
  title: string;
  problem: Problem | undefined;
  retry: () => unknown;
  /** What to do about a link that has expired. */
  advice?: string;
}

/** A step that still waits for the server, or that it refused. */
export function UnfinishedStep({ title, problem, retry, advice }: Props) {
  const common = useCommonTexts();
  const errorText = useErrorTexts();
  if (!problem) {
    return (
      <Screen header={<ScreenHeader title={title} />}>
        <ScrollColumn>
          <Spinner />
        </ScrollColumn>
      </Screen>
    );
  }
  const text = [errorText(problem.code), problem.code === 'link_expired' && advice].filter(Boolean).join(' ');
  return (
    <StepScreen title={title} icon={TriangleAlert} text={text}>
      {isPassing(problem) ? (
        <Button large label={common('retry')} onPress={retry} />
      ) : (
        <Button large look="outline" label={common('close')} onPress={goBack} />
      )}
    </StepScreen>
  );
}
