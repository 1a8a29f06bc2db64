import type { ComponentType, PropsWithChildren } from "react";

export default function BottomSheet(props: PropsWithChildren<{ footerComponent: ComponentType }>) {
  return (
    <>
      {props.children}
      <props.footerComponent />
    </>
  );
}

export function BottomSheetFooter({ children }: PropsWithChildren) {
  return children;
}
