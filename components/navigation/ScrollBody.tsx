import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** A screen's scrolling body: a column of cards inside the gutter. */
export function ScrollBody(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-2.5 px-gutter pb-4 pt-1"
      {...props}
    />
  );
}
