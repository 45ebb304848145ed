import { useEffect, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';

/** Scrolls a part of a long form to the top of its Screen, once what changed in it is drawn. */
export function useReveal<Part extends string>(first?: Part) {
  const scrollRef = useRef<ScrollView>(null);
  const formRef = useRef<View>(null);
  const [parts] = useState(() => new Map<Part, View | null>());
  const [asked, setAsked] = useState<{ part: Part } | undefined>(first && { part: first });

  useEffect(() => {
    if (!asked || !formRef.current) return;
    parts
      .get(asked.part)
      ?.measureLayout(formRef.current, (_left, y) => scrollRef.current?.scrollTo({ y }));
  }, [asked, parts]);

  return {
    scrollRef,
    formProps: { ref: formRef },
    partProps: (part: Part) => ({ ref: (view: View | null) => void parts.set(part, view) }),
    reveal: (part: Part) => setAsked({ part }),
  };
}
