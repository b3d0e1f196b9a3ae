import type {ReactNode} from 'react';
import {View} from 'react-native';

import {AppText} from '@/components/AppText';
import {useAnnouncement} from '@/hooks/useAnnouncement';
import {useLayoutSize} from '@/hooks/useLayoutSize';
import {useServices} from '@/hooks/useServices';
import {getSessionHint} from '@/models/ar/sessionState';
import type {Size} from '@/models/geometry';

import type {ArSession} from '../hooks/useArSession';

interface ArStageProps {
  session: ArSession;
  /** Shown while tracking needs no hint of its own. */
  hint?: string;
  /** Called only while the session is localised. */
  renderOverlay(viewSize: Size): ReactNode;
}

export function ArStage({session, hint, renderOverlay}: ArStageProps) {
  const {ArView} = useServices().views;
  const {size, onLayout} = useLayoutSize();
  const visibleHint = getSessionHint(session.state) ?? hint;
  useAnnouncement(session.viewProps.isActive ? visibleHint : undefined);
  return (
    <View className="flex-1 overflow-hidden bg-stage" onLayout={onLayout}>
      <ArView {...session.viewProps} />
      {session.state.isLocalized && size && renderOverlay(size)}
      {visibleHint ? (
        <View
          pointerEvents="none"
          className="absolute inset-x-3 top-3 items-center">
          <View className="max-w-full rounded-card bg-chip px-4 py-2">
            <AppText className="text-center text-detail font-medium text-white">
              {visibleHint}
            </AppText>
          </View>
        </View>
      ) : null}
    </View>
  );
}
