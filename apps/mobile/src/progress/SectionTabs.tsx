// The icon sub-tabs, joined to the top bar. Only the open section is drawn.
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tabs, TabScreen, TabsProvider } from 'react-native-paper-tabs';
import { useColors } from '../theme/tokens';
import SectionPage from './SectionPage';
import { SECTIONS } from './sections';

type Props = { index: number; margin: number; onChange: (index: number) => void };

const SectionTabs = ({ index, margin, onChange }: Props): ReactElement => {
  const { t } = useTranslation();
  const style = { backgroundColor: useColors().elevation.level2, paddingHorizontal: margin };
  return (
    <TabsProvider defaultIndex={0} onChangeIndex={onChange}>
      <Tabs disableSwipe iconPosition="top" style={style} tabLabelStyle={styles.label}>
        {SECTIONS.map((section, i) => (
          <TabScreen
            key={section.name}
            label={t(`progress.sections.${section.name}`)}
            icon={section.icon}>
            {i === index ? <SectionPage key={section.name} section={section} /> : <View />}
          </TabScreen>
        ))}
      </Tabs>
    </TabsProvider>
  );
};

const styles = StyleSheet.create({
  // The library fades the labels of the other tabs below a readable contrast.
  label: { opacity: 1, fontSize: 12, marginTop: 2 },
});

export default memo(SectionTabs);
