import Card from '../Card';
import FieldRow from '../form/FieldRow';
import TextField from '../form/TextField';
import Section from '../Section';

export default function RetailerSection({ form }) {
  return (
    <Section title="Price and retailer">
      <Card>
        <FieldRow>
          <TextField
            form={form}
            name="pricePerBox"
            nextFieldName="currency"
            label="Price per box"
            inputMode="decimal"
          />
          <TextField
            form={form}
            name="currency"
            nextFieldName="retailerUrl"
            label="Currency"
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
          />
        </FieldRow>
        <TextField
          form={form}
          name="retailerUrl"
          label="Subscription page (optional)"
          hint="A shortcut to where you change this order. Tideover never contacts the retailer."
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
    </Section>
  );
}
