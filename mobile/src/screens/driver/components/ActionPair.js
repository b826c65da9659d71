import { Button, Row } from '../../../components';
import { createStyles } from '../../../styles/theme';

/** Two buttons sized for gloves. `secondary` and `primary` are `Button` props. */
export function ActionPair({ secondary, primary }) {
  const styles = useStyles();
  return (
    <Row align="stretch" canWrap>
      <Button size="driver" variant="outline" style={styles.secondary} {...secondary} />
      <Button size="driver" style={styles.primary} {...primary} />
    </Row>
  );
}

const useStyles = createStyles(() => ({ secondary: { flexGrow: 1 }, primary: { flexGrow: 3 } }));
