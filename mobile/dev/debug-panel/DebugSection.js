import { Column, Divider, Text } from '../../src/components';

export function DebugSection({ title, children }) {
  return (
    <Column gap="sm">
      <Divider />
      <Text variant="smallStrong" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}
