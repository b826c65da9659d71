import { Column, Text } from '../../../../components';

export function SheetTitle({ title, hint }) {
  return (
    <Column>
      <Text variant="h4" role="heading">
        {title}
      </Text>
      <Text variant="small" color="textSecondary">
        {hint}
      </Text>
    </Column>
  );
}
