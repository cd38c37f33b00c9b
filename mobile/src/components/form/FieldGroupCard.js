import { AppText } from '../AppText.js';
import { Column, Row } from '../Flex.js';
import { IconCircle } from '../IconCircle.js';
import { Panel } from '../Panel.js';

/** A titled section of a form. */
export function FieldGroupCard({ title, icon, description, children }) {
  return (
    <Panel>
      <Row gap={10}>
        {Boolean(icon) && <IconCircle icon={icon} size={32} />}
        <Column fills gap={2}>
          <AppText variant="strong" role="heading">
            {title}
          </AppText>
          {Boolean(description) && (
            <AppText variant="caption" tone="muted">
              {description}
            </AppText>
          )}
        </Column>
      </Row>
      {children}
    </Panel>
  );
}
