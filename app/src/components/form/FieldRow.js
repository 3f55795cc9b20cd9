import { Children } from 'react';
import { StyleSheet } from 'react-native';
import Column from '../layout/Column';
import Row from '../layout/Row';

/** Short fields side by side; they stack at large text sizes. */
export default function FieldRow({ children }) {
  return (
    <Row isWrapping gap="compact" style={styles.row}>
      {Children.map(children, (field) => (
        <Column basis={110}>{field}</Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
});
