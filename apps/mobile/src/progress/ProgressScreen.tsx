// The controls that every chart shares, above five sections of cards.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tabs, TabScreen, TabsProvider } from 'react-native-paper-tabs';
import type { UnpackedHistory } from '../api/useHistory';
import { useToday } from '../format/useToday';
import { SIZES, useColors } from '../theme/tokens';
import TopBar from '../ui/TopBar';
import ControlChips from './controls/ControlChips';
import { useProgressView } from './controls/useProgressView';
import SectionPage, { SECTIONS } from './SectionPage';

type Props = { history: UnpackedHistory; width: number; isLoading: boolean; onRefresh: () => void };

const ProgressScreen = ({ history, width, ...bar }: Props): ReactElement => {
  const { t } = useTranslation();
  const backgroundColor = useColors().elevation.level2;
  const [index, setIndex] = useState(0);
  const view = useProgressView(
    history.rides,
    history.bikes,
    useToday(),
    Math.min(width, SIZES.column),
  );
  const hasControls = history.rides.length > 0 && SECTIONS[index].name !== 'goals';

  return (
    <>
      <TopBar isTab title={hasControls ? undefined : t('shell.tabs.progress')} {...bar}>
        {hasControls && <ControlChips view={view} />}
      </TopBar>
      <TabsProvider defaultIndex={0} onChangeIndex={setIndex}>
        <Tabs
          disableSwipe
          iconPosition="top"
          style={{ backgroundColor, paddingHorizontal: Math.max(0, (width - SIZES.column) / 2) }}
          tabLabelStyle={styles.label}>
          {SECTIONS.map(({ name, icon }, i) => (
            <TabScreen key={name} label={t(`progress.sections.${name}`)} icon={icon}>
              {i === index && <SectionPage name={name} history={history} view={view} />}
            </TabScreen>
          ))}
        </Tabs>
      </TabsProvider>
    </>
  );
};

const styles = StyleSheet.create({
  // The library fades the labels of the other tabs below a readable contrast.
  label: { opacity: 1, fontSize: 12, marginTop: 2 },
});

export default ProgressScreen;
