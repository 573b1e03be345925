import { askToConfirm } from '@/components/confirm';
import { usePreferences } from '@/core/preferences';
import { stayConnected } from './background';
import { useNotificationTexts } from './texts';

const t = useNotificationTexts.now;

export async function explainBatterySaving() {
  if (!(await stayConnected?.isBatteryLimited())) return;
  const question = { title: t('battery'), message: t('batteryHint'), action: t('openList'), refusal: t('notNow') };
  if (await askToConfirm(question)) await stayConnected?.openBatterySettings();
}

export async function setStayingConnected(staysConnected: boolean) {
  usePreferences.setState({ staysConnected });
  if (staysConnected) await explainBatterySaving();
}

/** It asks once, and only on Android. */
export async function offerToStayConnected() {
  if (!stayConnected || usePreferences.getState().staysConnected !== undefined) return;
  const question = { title: t('stayConnected'), message: t('stayConnectedOffer') };
  await setStayingConnected(await askToConfirm({ ...question, action: t('stayConnected'), refusal: t('notNow') }));
}
