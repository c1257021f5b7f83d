import type { SystemCallEvent, SystemCalls } from "core/services/calls/system-calls";

export type EmitEvent = (event: SystemCallEvent) => void;

/** Holds events until the store subscribes, which is after a cold start's answer or push. */
export const createEventQueue = (): { emit: EmitEvent; subscribe: SystemCalls["subscribe"] } => {
  const pendingEvents: SystemCallEvent[] = [];
  let listener: EmitEvent | null = null;
  return {
    emit: (event) => (listener ? listener(event) : void pendingEvents.push(event)),
    subscribe: (nextListener) => {
      listener = nextListener;
      for (const event of pendingEvents.splice(0)) nextListener(event);
      return () => (listener = null);
    }
  };
};
