import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../ui/ActionButton';

type Props = { label: string; pages: UseInfiniteQueryResult };

const MoreButton = ({ label, pages }: Props): ReactElement | null => {
  const { t } = useTranslation();
  if (!pages.hasNextPage) return null;
  return (
    <ActionButton
      mode="outlined"
      loading={pages.isFetchingNextPage}
      onPress={() => void pages.fetchNextPage({ cancelRefetch: false })}>
      {pages.isFetchNextPageError ? t('common.retry') : label}
    </ActionButton>
  );
};

export default MoreButton;
