import { type ReactNode, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

interface ListCellProps extends ViewProps {
  index: number;
}

/** On web a layout event can arrive after its row was removed, and FlashList would throw on the outdated index. */
export default function ListCell({ index, onLayout, ...props }: ListCellProps): ReactNode {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
