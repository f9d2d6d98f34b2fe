import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { getDirection } from '../../i18n/languages';
import { useLanguage } from '../../i18n/use-language';
import { layout } from '../../ui/layout';
import { sizes } from '../../ui/theme';

type Props = { onForward: () => void; onBack: () => void; children: ReactNode };

/** Fills the screen, and reports horizontal swipes relative to the reading direction. */
export function SwipeArea({ onForward, onBack, children }: Props) {
  const isRightToLeft = getDirection(useLanguage()) === 'rtl';
  const swipe = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-sizes.touchTarget, sizes.touchTarget],
    onActivate: ({ velocityX }) => {
      const isForward = isRightToLeft ? velocityX > 0 : velocityX < 0;
      if (isForward) onForward();
      else onBack();
    },
  });
  return (
    <GestureDetector gesture={swipe}>
      <View style={layout.screen}>{children}</View>
    </GestureDetector>
  );
}
