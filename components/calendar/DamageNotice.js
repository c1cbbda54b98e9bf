import { useState } from 'react';
import { useStores } from '../../context/AppContext';
import { describeDamage } from '../../util/core/storageErrors';
import Banner from '../ui/Banner';

function DamageNotice() {
  const { damagedTables } = useStores();
  const [isDismissed, setIsDismissed] = useState(false);
  if (damagedTables.length === 0 || isDismissed) return null;
  return <Banner message={describeDamage(damagedTables)} onDismiss={() => setIsDismissed(true)} />;
}

export default DamageNotice;
