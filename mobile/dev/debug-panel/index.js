import { useState } from 'react';
import { Icon, Sheet, Touchable } from '../../src/components';
import { createStyles } from '../../src/styles/theme';
import { ClockSection } from './ClockSection';
import { DriveSection } from './DriveSection';
import { LoginSection } from './LoginSection';
import { MailboxSection } from './MailboxSection';
import { PaymentSection } from './PaymentSection';
import { PushSection } from './PushSection';

/** A narrow handle in the right margin of the screen, which opens the development tools. */
export function DebugPanel() {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);
  return (
    <>
      <Touchable
        aria-label="Debug panel"
        hitSlop={{ left: 8 }}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name="bug-report" size={13} color="onPrimary" />
      </Touchable>
      <Sheet isOpen={isOpen} title="Debug panel" onClose={closePanel}>
        <LoginSection onClose={closePanel} />
        <MailboxSection />
        <ClockSection />
        <PaymentSection />
        <DriveSection onClose={closePanel} />
        <PushSection />
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  handle: {
    position: 'absolute',
    top: '38%',
    right: 0,
    width: 15,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.input,
    borderBottomLeftRadius: radii.input,
    backgroundColor: colors.scrim,
  },
}));
