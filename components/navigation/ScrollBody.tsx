import { FormScrollView, type FormScrollViewProps } from '@/components/ui/FormScrollView';

/** A screen's scrolling body: a column of cards inside the gutter. */
export function ScrollBody(props: FormScrollViewProps) {
  return <FormScrollView contentContainerClassName="grow gap-2.5 px-gutter pb-4 pt-1" {...props} />;
}
