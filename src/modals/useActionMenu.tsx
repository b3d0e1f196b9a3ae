import type {ReactNode} from 'react';

import {AppText} from '@/components/AppText';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {Sheet} from '@/components/Sheet';
import type {IconComponent} from '@/constant/icons';
import {usePresentSheet} from '@/hooks/usePresentSheet';

export interface MenuAction<Result = unknown> {
  label: string;
  icon: IconComponent;
  isDestructive?: boolean;
  trailing?: ReactNode;
  onSelect(): Result | Promise<Result>;
}

/** The returned function shows a menu, then runs the selected action and resolves with its result. */
export function useActionMenu() {
  const presentSheet = usePresentSheet();
  return async <Result,>(
    title: string,
    actions: MenuAction<Result>[],
  ): Promise<Result | undefined> => {
    const selectedAction = await presentSheet<MenuAction<Result>>(
      closeSheet => (
        <Sheet title={title} onDismiss={closeSheet}>
          {actions.map(action => (
            <ListRow
              key={action.label}
              aria-label={action.label}
              title={
                action.isDestructive ? (
                  <AppText className="font-medium text-danger">
                    {action.label}
                  </AppText>
                ) : (
                  action.label
                )
              }
              leading={
                <IconTile
                  icon={action.icon}
                  color={action.isDestructive ? 'danger' : 'ink'}
                />
              }
              trailing={action.trailing}
              hasChevron={false}
              onPress={() => closeSheet(action)}
            />
          ))}
        </Sheet>
      ),
    );
    return selectedAction?.onSelect();
  };
}
