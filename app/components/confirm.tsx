import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useCommonTexts } from '@/core/i18n/common-texts';
import { Button } from './Button';
import { showDialog } from './modal-host';
import { ModalLayer } from './ModalLayer';
import { Txt } from './Txt';

interface Question {
  title: string;
  message: string;
  /** The label of the button that says yes. */
  action: string;
  /** The label of the one that says no, where "Cancel" could be read as a yes. */
  refusal?: string;
  danger?: boolean;
}

let answerOpen: ((yes: boolean) => void) | undefined;

/** Answers no to the open question, if there is one. */
export const dismissQuestion = () => answerOpen?.(false);

/** Asks in a centred card, above any sheet or menu. */
export function askToConfirm(question: Question): Promise<boolean> {
  dismissQuestion();
  return new Promise((resolve) => {
    answerOpen = (yes) => {
      answerOpen = undefined;
      showDialog(undefined);
      resolve(yes);
    };
    showDialog(<Confirmation {...question} answer={answerOpen} />);
  });
}

function Confirmation(question: Question & { answer: (yes: boolean) => void }) {
  const t = useCommonTexts();
  const { title, message, action, refusal = t('cancel'), danger, answer } = question;
  return (
    <ModalLayer isDialog label={title} onClose={() => answer(false)}>
      <View style={styles.card}>
        <Txt role="heading" aria-level={2} size="title" weight="semibold" centered>
          {title}
        </Txt>
        <Txt color="quiet" centered>
          {message}
        </Txt>
        <View style={styles.buttons}>
          <Button grow look="neutral" label={refusal} onPress={() => answer(false)} />
          <Button grow look={danger ? 'red' : 'gold'} label={action} onPress={() => answer(true)} />
        </View>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    width: 300,
    margin: 'auto',
    gap: theme.space.md,
    padding: theme.space.xl,
    borderRadius: theme.radius.lg,
    borderWidth: 1,
    borderColor: theme.colors.gold,
    backgroundColor: theme.colors.card,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.md, marginTop: theme.space.sm },
}));
