import { Card as ElementsCard } from '@rneui/themed';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Stack } from './layout';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

/** A padded surface for free content. */
export function Card({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <ElementsCard containerStyle={styles.card} wrapperStyle={styles.padded}>
      {children}
    </ElementsCard>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** A surface for rows, with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <ElementsCard containerStyle={useStyles().card}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </ElementsCard>
  );
}

interface SectionProps {
  title: string;
  /** Sits opposite the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  const styles = useStyles();
  return (
    <Stack>
      <Inline style={styles.sectionHeader}>
        <Text role="heading" aria-level={2} variant="strong" style={styles.sectionTitle}>
          {title}
        </Text>
        {action && <View style={styles.sectionAction}>{action}</View>}
      </Inline>
      {children}
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    margin: 0,
    padding: 0,
    borderWidth: 0,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
    elevation: 0,
    shadowColor: 'transparent',
  },
  padded: { padding: space.lg, gap: space.md },
  divider: {
    height: StyleSheet.hairlineWidth,
    marginLeft: space.lg,
    backgroundColor: colors.divider,
  },
  sectionHeader: { justifyContent: 'space-between', paddingHorizontal: space.xs },
  sectionTitle: { flexShrink: 1 },
  // A full-size target must not make this header taller than the others.
  sectionAction: { marginVertical: -space.md },
}));
