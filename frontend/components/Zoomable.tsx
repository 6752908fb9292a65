import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MOST_ZOOM = 4;

interface ZoomableProps {
  width: number;
  height: number;
  children: ReactNode;
}

/** Pinch to enlarge. Only then does a drag move the child, and not whatever scrolls around it. */
export function Zoomable({ width, height, children }: ZoomableProps): ReactElement {
  const [isZoomed, setZoomed] = useState(false);
  const view = useSharedValue({ x: 0, y: 0, scale: 1 });

  const show = (x: number, y: number, scale: number): void => {
    "worklet";
    const slack = (scale - 1) / 2;
    view.set({
      x: clamp(x, -width * slack, width * slack),
      y: clamp(y, -height * slack, height * slack),
      scale,
    });
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      "worklet";
      const { x, y, scale } = view.get();
      const next = clamp(scale * scaleChange, 1, MOST_ZOOM);
      const growth = next / scale - 1;
      // The spot between the fingers stays where it is.
      show(x + (x + width / 2 - focalX) * growth, y + (y + height / 2 - focalY) * growth, next);
    })
    .onEnd(() => {
      "worklet";
      scheduleOnRN(setZoomed, view.get().scale > 1);
    });

  const drag = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      "worklet";
      const { x, y, scale } = view.get();
      show(x + changeX, y + changeY, scale);
    });

  const placed = useAnimatedStyle(() => {
    const { x, y, scale } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag)} touchAction="pan-x">
      <View style={styles.frame}>
        <Animated.View style={placed}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { overflow: "hidden" } });
