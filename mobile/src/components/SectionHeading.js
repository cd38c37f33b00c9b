import { AppText } from './AppText.js';

export function SectionHeading({ title }) {
  return (
    <AppText variant="label" tone="muted" role="heading">
      {title}
    </AppText>
  );
}
