import { type RefObject, useLayoutEffect, useRef } from "react";

/** For an operation that outlasts its render: holds the latest render's `value`, and null once unmounted. */
export function useLatestRef<Value>(value: Value): RefObject<Value | null> {
  const ref = useRef<Value | null>(null);
  useLayoutEffect(() => {
    ref.current = value;
    return () => {
      ref.current = null;
    };
  });
  return ref;
}
