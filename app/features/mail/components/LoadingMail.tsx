import type { Problem } from '@eme/protocol/core/errors';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Spinner } from '@/components/Spinner';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { useErrorTexts } from '@/core/i18n/error-texts';
import { useMailTexts } from '../texts';

/** A spinner until something has loaded, or why it has not. */
export function LoadingMail({ problem, retry }: { problem?: Problem; retry: () => unknown }) {
  const [t, common, errors] = [useMailTexts(), useCommonTexts(), useErrorTexts()];
  return problem ? (
    <EmptyState icon={CloudOff} title={t('notLoaded')} hint={errors(problem.code)}>
      <Button label={common('retry')} onPress={retry} />
    </EmptyState>
  ) : (
    <View style={styles.waiting}>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({ waiting: { padding: theme.space.xxl } }));
