import { Column, Text } from '../../../../components';

/** `children` is an array of rows. Without any, the title is hidden too. */
export function LocationSection({ title, children }) {
  if (children.length === 0) return null;
  return (
    <Column>
      <Text variant="smallStrong" color="textSecondary" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}
