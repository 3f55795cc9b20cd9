import { StyleSheet } from 'react-native';
import Button from './Button';
import Row from './layout/Row';

/** Compact buttons that share a line, and wrap when they do not fit. */
export default function ButtonGroup({ buttons }) {
  const buttonStyle = buttons.length % 2 === 0 ? styles.pairedButton : styles.button;

  return (
    <Row isWrapping>
      {buttons.map((button) => (
        <Button key={button.label} isCompact variant="outline" style={buttonStyle} {...button} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  pairedButton: { flexGrow: 1, minWidth: '48%' },
});
