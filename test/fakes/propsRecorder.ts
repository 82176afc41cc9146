import { useEffect } from "react";

/** A component that draws nothing and exposes its current props, in place of a native view. */
export function createPropsRecorder<Props extends object>(componentName: string) {
  const mountedProps = new Set<Props>();

  function PropsRecorder(props: Props) {
    useEffect(() => {
      mountedProps.add(props);
      return () => void mountedProps.delete(props);
    }, [props]);
    return null;
  }

  function getProps(): Props {
    const [props] = mountedProps;
    if (!props || mountedProps.size > 1) {
      throw new Error(`Expected 1 mounted ${componentName}; found ${mountedProps.size}`);
    }
    return props;
  }

  return { Component: PropsRecorder, getProps, isMounted: () => mountedProps.size > 0 };
}
