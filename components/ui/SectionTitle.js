import { StyleSheet } from 'react-native';
import { SPACE } from '../../context/tokens';
import Text from './Text';

function SectionTitle(props) {
  return <Text role="heading" variant="section" style={styles.title} {...props} />;
}

export default SectionTitle;

const styles = StyleSheet.create({
  title: { marginTop: SPACE.sm },
});
