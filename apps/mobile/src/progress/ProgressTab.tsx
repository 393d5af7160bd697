// Fetches the history that every chart of the tab is drawn from.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isRefusal } from '../api/errors';
import { useRefresh } from '../api/queries';
import { useHistory } from '../api/useHistory';
import QueryView from '../ui/QueryView';
import ScrollColumn from '../ui/ScrollColumn';
import TopBar from '../ui/TopBar';
import { useContainerWidth } from '../ui/useContainerWidth';
import ProgressScreen from './ProgressScreen';

const ProgressTab = (): ReactElement => {
  const { t } = useTranslation();
  const query = useHistory();
  const refresh = useRefresh();
  const [width, onLayout] = useContainerWidth();
  const bar = {
    isLoading: query.isFetching,
    onRefresh: () => void refresh(['getHistory', 'listGoals', 'getComparison']),
  };
  return (
    <View style={styles.tab} onLayout={onLayout}>
      {query.data && !isRefusal(query.error) ? (
        width > 0 && <ProgressScreen history={query.data} width={width} {...bar} />
      ) : (
        <>
          <TopBar isTab title={t('shell.tabs.progress')} {...bar} />
          <ScrollColumn>
            <QueryView query={query}>{() => null}</QueryView>
          </ScrollColumn>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ tab: { flex: 1 } });

export default ProgressTab;
