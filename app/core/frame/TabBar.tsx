import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { create } from 'zustand';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useFeatureParts, type HomeTab } from '../feature';
import { goHome } from '../navigation/navigator';
import { RAIL_WIDTH } from './panes';

/** Null for the first tab. */
export const useActiveTab = create<HomeTab | null>(() => null);

export function useShownTab() {
  const [first] = useFeatureParts('tab');
  return useActiveTab() ?? (first as HomeTab);
}

function TabButton({ tab, isRail }: { tab: HomeTab; isRail: boolean }) {
  const { icon, useLabel, useBadge } = tab;
  const isActive = tab === useShownTab();
  const color = isActive ? 'gold' : 'onBarQuiet';

  function choose() {
    useActiveTab.setState(tab, true);
    // What is open beside the rail came from the other tab's list.
    if (isRail && !isActive) goHome();
  }

  return (
    <Touchable role="tab" aria-selected={isActive} style={styles.tab(isRail)} onPress={choose}>
      <Icon of={icon} size={24} color={color} />
      <Txt size="caption" weight="semibold" color={color} numberOfLines={1}>
        {useLabel()}
      </Txt>
      <View style={styles.badge}>
        <CountBadge count={useBadge()} />
      </View>
    </Touchable>
  );
}

/** Along the bottom of a phone, or down the side of a wide window. */
export function TabBar({ isRail = false }: { isRail?: boolean }) {
  const tabs = useFeatureParts('tab');
  return (
    <View
      role="tablist"
      aria-orientation={isRail ? 'vertical' : 'horizontal'}
      style={isRail ? styles.rail : styles.bar}
    >
      {tabs.map((tab, index) => (
        <TabButton key={index} tab={tab} isRail={isRail} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme, { insets }) => ({
  bar: { flexDirection: 'row', backgroundColor: theme.colors.bar, paddingBottom: insets.bottom },
  rail: { width: RAIL_WIDTH, gap: theme.space.sm, paddingTop: insets.top + 56, backgroundColor: theme.colors.bar },
  tab: (isRail: boolean) => ({
    flexGrow: isRail ? 0 : 1,
    flexBasis: isRail ? 'auto' : 0,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  }),
  badge: { position: 'absolute', top: theme.space.xs, left: '54%' },
}));
