import type { IrSlot } from "./irCodes";
import { type IrCapture, LEARN_WINDOW_SECONDS } from "./useIrCapture";

const BUTTON_NAMES: Record<IrSlot, string> = { on: "On button", off: "Off button", toggle: "power button" };

interface CaptureTexts {
  readonly title: string;
  readonly message: string;
}

export function getCaptureTexts(capture: IrCapture, slot: IrSlot | undefined, isComplete: boolean): CaptureTexts {
  const buttonName = slot ? BUTTON_NAMES[slot] : "button";
  switch (capture.status) {
    case "idle":
      if (isComplete && !slot) {
        return { title: "This remote has its codes", message: "You can still learn another, or replace one." };
      }
      return {
        title: slot ? `Learn the ${buttonName}` : "Learn a button of your remote",
        message: `Take the remote to the module and tap Learn. You then have ${LEARN_WINDOW_SECONDS} seconds to press the button.`,
      };
    case "listening":
      return { title: `Press the ${buttonName} on your remote`, message: "Point it at the module from close by." };
    case "captured":
      return { title: "Code captured", message: "Save it, and the module can press this button for you." };
    case "failed":
      return capture;
  }
}
