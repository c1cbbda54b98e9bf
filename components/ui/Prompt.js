import Button from './Button';
import Card from './Card';
import Row from './Row';
import Sheet from './Sheet';
import SheetBody from './SheetBody';

/**
 * A question in a Sheet. Each option holds Row props and `onSelect`, which runs once the sheet is
 * hidden. An option with a `disabledReason` displays that reason and cannot be selected.
 */
function Prompt({ sheet, title, subtitle, options, cancelLabel = 'Cancel' }) {
  return (
    <Sheet sheet={sheet} title={title} subtitle={subtitle} isDialog>
      <SheetBody>
        <Card>
          {options.map(({ onSelect, disabledReason, ...rowProps }) =>
            disabledReason ? (
              <Row
                key={rowProps.label}
                accessible
                role="button"
                aria-disabled
                label={rowProps.label}
                tone="softInk"
                description={disabledReason}
              />
            ) : (
              <Row key={rowProps.label} onPress={() => sheet.close(onSelect)} {...rowProps} />
            ),
          )}
        </Card>
        <Button label={cancelLabel} onPress={() => sheet.close()} />
      </SheetBody>
    </Sheet>
  );
}

export default Prompt;
