import {useRoute, useScrollToTop} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import {SPACE} from '../../../constants/tokens';
import {selectIsReduceMotionEnabled} from '../../../store/deviceSlice';
import {PANEL_HEIGHT} from './preview/PreviewPanel';
import {STRIP_HEIGHT} from './preview/PreviewStrip';

// A field with its title and message, at the default font scale.
const FIELD_STEP_HEIGHT = 130;

/**
 * Pins the preview strip once the panel has scrolled away, and keeps the focused
 * step between the strip and the keyboard.
 */
export const useEditorScroll = () => {
  const {params} = useRoute();
  const {fontScale} = useWindowDimensions();
  const isReduceMotionEnabled = useSelector(selectIsReduceMotionEnabled);
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const focusedStepRef = useRef(null);
  const viewport = useRef({offset: 0, height: Infinity}).current;
  const [isPanelScrolledAway, setIsPanelScrolledAway] = useState(false);
  const [hasRoomForStrip, setHasRoomForStrip] = useState(true);
  useScrollToTop(scrollViewRef);

  // Each navigation with `scrollsToTop` creates a new `params` object.
  useEffect(() => {
    if (params?.scrollsToTop) {
      scrollViewRef.current.scrollTo({y: 0, animated: false});
    }
  }, [params]);

  const canFitStrip = () =>
    viewport.height >= STRIP_HEIGHT + FIELD_STEP_HEIGHT * fontScale;

  const revealFocusedStep = () =>
    focusedStepRef.current?.measureLayout(
      contentRef.current,
      (left, top, width, height) => {
        const minOffset = top + height + SPACE.sm - viewport.height;
        const maxOffset = top - SPACE.sm - (canFitStrip() ? STRIP_HEIGHT : 0);
        scrollViewRef.current?.scrollTo({
          y: Math.min(Math.max(viewport.offset, minOffset), maxOffset),
          animated: !isReduceMotionEnabled,
        });
      },
    );

  return {
    contentRef,
    isStripVisible: isPanelScrolledAway && hasRoomForStrip,

    /** `stepView` is the View of the step whose field gained or lost focus. */
    handleFocusChange: (stepView, isFocused) => {
      if (isFocused) {
        focusedStepRef.current = stepView;
        revealFocusedStep();
      } else if (focusedStepRef.current === stepView) {
        focusedStepRef.current = null;
      }
    },

    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll: ({nativeEvent}) => {
        viewport.offset = nativeEvent.contentOffset.y;
        setIsPanelScrolledAway(viewport.offset >= PANEL_HEIGHT - STRIP_HEIGHT);
      },
      // The keyboard changes the height of the scroll view.
      onLayout: ({nativeEvent}) => {
        viewport.height = nativeEvent.layout.height;
        setHasRoomForStrip(canFitStrip());
        revealFocusedStep();
      },
      onContentSizeChange: revealFocusedStep,
    },
  };
};
