import { Gesture, PointerType } from "react-native-gesture-handler";
import type { ContactTracker } from "./contact-tracker";

/** A pan's own position averages its pointers, so positions come from touches and only pressure from the pan. */
export const padGesture = (tracker: ContactTracker) =>
  Gesture.Pan()
    .withTestId("scratch-pad")
    .runOnJS(true)
    .minDistance(0)
    .onBegin(({ stylusData }) => tracker.press(stylusData?.pressure))
    .onUpdate(({ stylusData }) => tracker.press(stylusData?.pressure))
    .onTouchesDown(({ changedTouches, pointerType }) =>
      changedTouches.forEach((touch) => tracker.land(touch, pointerType === PointerType.STYLUS)),
    )
    .onTouchesMove(({ changedTouches }) => changedTouches.forEach((touch) => tracker.move(touch)))
    .onTouchesUp(({ changedTouches }) => changedTouches.forEach((touch) => tracker.lift(touch)))
    .onTouchesCancelled(({ changedTouches }) => changedTouches.forEach(({ id }) => tracker.cancel(id)))
    .onFinalize(() => tracker.end());
