import MailQuestion from 'lucide-react-native/icons/mail-question-mark';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useRequestAnswers } from '../hooks/use-request-answers';
import { useChatTexts } from '../texts';

/** Stands in for a conversation whose request has not been answered, so that none of its text shows. */
export function RequestGate({ chatId, title }: { chatId: string; title: string }) {
  const t = useChatTexts();
  const { accept, decline } = useRequestAnswers(chatId, title);
  return (
    <EmptyState icon={MailQuestion} title={title} hint={t('requestLocked')}>
      <View style={styles.buttons}>
        <Button grow look="neutral" label={t('decline')} onPress={decline} />
        <Button grow label={t('accept')} onPress={accept} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create((theme) => ({
  buttons: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.md },
}));
