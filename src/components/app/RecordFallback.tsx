import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { CollectionState } from '../../services/storage/createCollectionStore';
import { Button } from '../ui/Button';
import { EmptyState, LoadingState } from '../ui/EmptyState';

interface RecordFallbackProps {
  /** "sheet" */
  noun: string;
  isLoading: boolean;
}

/** Replaces a screen whose record is still loading or is gone. */
export function RecordFallback({ noun, isLoading }: RecordFallbackProps): ReactNode {
  const navigation = useNavigation();
  if (isLoading) return <LoadingState message={`Opening the ${noun}…`} />;
  return (
    <EmptyState
      icon="file-question-outline"
      title={`This ${noun} isn’t available`}
      message="It was deleted, or it can’t be read."
    >
      <Button label="Go back" onPress={navigation.goBack} />
    </EmptyState>
  );
}

interface CollectionFallbackProps {
  /** "sheets" */
  noun: string;
  loadStatus: CollectionState<unknown>['loadStatus'];
  onRetry(): void;
  /** The empty state. */
  children: ReactNode;
}

/** Replaces a list without rows: loading, failed or empty. */
export function CollectionFallback({
  noun,
  loadStatus,
  onRetry,
  children,
}: CollectionFallbackProps): ReactNode {
  if (loadStatus === 'loaded') return children;
  if (loadStatus !== 'failed') return <LoadingState message={`Loading your ${noun}…`} />;
  return (
    <EmptyState
      icon="database-alert-outline"
      title={`Couldn’t read your ${noun}`}
      message="The phone’s storage didn’t answer. Nothing was changed."
    >
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
