import type { ReactNode } from 'react';
import type { ServiceQuery } from '../hooks/useServiceQuery';
import { ActionButton } from './buttons/ActionButton';
import type { IconName } from './Icon';
import { BottomActionBar } from './layout/BottomActionBar';
import { QueryContent } from './QueryContent';
import { StateMessage } from './StateMessage';

interface DetailTabContentProps<Item> {
  query: ServiceQuery<Item[]>;
  /** Completes the title "Couldn’t load …". */
  subject: string;
  emptyState: { icon: IconName; title: string; message: string };
  addLabel: string;
  onAdd(): void;
  children(items: Item[]): ReactNode;
}

/** A detail tab that lists records: its loading, error and empty states, and its add button. */
export function DetailTabContent<Item>(props: DetailTabContentProps<Item>) {
  const { query, subject, emptyState, addLabel, onAdd, children } = props;
  const addButton = <ActionButton label={addLabel} icon="add" onPress={onAdd} />;

  return (
    <QueryContent query={query} subject={subject}>
      {items =>
        items.length === 0 ? (
          <StateMessage {...emptyState}>{addButton}</StateMessage>
        ) : (
          <>
            {children(items)}
            <BottomActionBar>{addButton}</BottomActionBar>
          </>
        )
      }
    </QueryContent>
  );
}
