import { Fragment, use, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState } from '@/components/EmptyState';
import { FeaturesContext } from '../feature';
import { useCommonTexts } from '../i18n/common-texts';
import { goBack } from '../navigation/navigator';
import type { RouteName } from '../navigation/routes';
import { useShortcut } from '../use-shortcut';
import { CrashBoundary } from './CrashBoundary';
import { LIST_WIDTH, PaneContext, useIsWide } from './panes';
import { TabBar, useActiveTab, useShownTab } from './TabBar';

function TabContent() {
  const { Content } = useShownTab();
  return (
    <CrashBoundary resetKey={Content}>
      <Content />
    </CrashBoundary>
  );
}

/** The first screen. On a phone it is the tab; in a wide window the tab has a pane of its own, and this fills the other. */
export function HomeFrame() {
  const t = useCommonTexts();
  const { icon, Beside = Fragment } = useShownTab();
  if (useIsWide()) {
    return (
      <Beside>
        <EmptyState icon={icon} title={t('nothingOpen')} hint={t('nothingOpenHint')} />
      </Beside>
    );
  }
  return (
    <View style={styles.fill}>
      <TabContent />
      <TabBar />
    </View>
  );
}

/** Around the stack of screens. `opened` is the one that lies directly on Home. */
export function Panes({ opened, children }: { opened?: { key: string; name: string }; children: ReactNode }) {
  const isWide = useIsWide();
  const ownTab = use(FeaturesContext).find(({ screens }) => opened && screens?.[opened.name as RouteName])?.tab;
  // A chat that a notification opens belongs beside Chats, and Back from it leads there.
  useEffect(() => ownTab && useActiveTab.setState(ownTab, true), [ownTab, opened?.key]);
  useShortcut('Escape', goBack);

  // The stack keeps its place in the tree, so that what is open survives a resize.
  return (
    <View style={styles.panes}>
      {isWide && (
        <PaneContext value="list">
          <TabBar isRail />
          <View style={styles.list}>
            <TabContent />
          </View>
        </PaneContext>
      )}
      <PaneContext value={isWide ? 'detail' : 'whole'}>
        <View style={styles.fill}>{children}</View>
      </PaneContext>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  fill: { flex: 1, minWidth: 0 },
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: LIST_WIDTH, borderRightWidth: 1, borderColor: theme.colors.neutral },
}));
