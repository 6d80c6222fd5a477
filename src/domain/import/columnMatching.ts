import { foldIdentifier } from '../textFolding';
import { findHeadingCurrencyLabel } from './cells/currencyLabels';
import { IMPORT_FIELDS, type ColumnMapping, type ImportField } from './importFields';

/** Space-separated heading keys. When several columns match a field, the earliest key applies. */
const HEADING_KEYS: Record<ImportField, string> = {
  name: `name appliancename productname itemname devicename appliance item product device equipment
    title appliancetype itemdescription description type gerat bezeichnung appareil nom nombre`,
  category: 'category appliancecategory appliancetype kategorie categorie categoria',
  brand: 'brand brandname manufacturer make maker mfr mfg marke hersteller marque marca',
  model: `model modelnumber modelno modelnr modelnum modelname modell modele modelo makemodel
    makeandmodel brandmodel`,
  serial: `serial serialnumber serialnumbers serialno serialnr serialnum sn seriennummer
    numerodeserie`,
  room: 'room location roomlocation area raum zimmer standort piece habitacion',
  retailer: `retailer store shop vendor seller supplier dealer purchasefrom purchasedfrom boughtfrom
    wherepurchased wherebought placeofpurchase purchaselocation handler magasin tienda`,
  purchaseDate: `purchasedate datepurchased dateofpurchase purchasetime purchased purchasedon bought
    boughton datebought dateacquired acquired orderdate kaufdatum datedachat fechadecompra date`,
  price: `price purchaseprice pricepaid cost purchasecost amountpaid paid amount preis kaufpreis prix
    precio value`,
  currency: 'currency currencycode wahrung devise moneda',
  installDate:
    'installdate installationdate dateinstalled dateofinstallation installed installedon',
  warrantyExpiry: `warrantyexpiry warrantyexpirydate warrantyexpires warrantyexpiration
    warrantyexpirationdate warrantyexp warrantyend warrantyends warrantyenddate warrantyuntil
    expirationdate expirydate expiration expiry expires garantiebis warranty warrantyperiod
    warrantylength garantie`,
  warrantyYears: 'warrantyyears warrantyyrs warrantydurationyears garantiejahre',
  warrantyMonths: 'warrantymonths warrantydurationmonths garantiemonate',
  warrantyDays: 'warrantydays warrantydurationdays',
  lifetimeWarranty: 'lifetimewarranty islifetime',
  notes: `notes note comments comment remarks details description itemdescription warrantydetails
    notizen bemerkungen notas`,
};

const KEYS_BY_FIELD = IMPORT_FIELDS.map(field => ({
  field,
  keys: HEADING_KEYS[field].split(/\s+/),
}));
const KNOWN_KEYS = new Set(KEYS_BY_FIELD.flatMap(({ keys }) => keys));

/** A remark such as `(optional)`. One that names a scale stays, so that the column is unmatched. */
const REMARK_PATTERN = /[([](?!.*(cent|thousand|000)).*[)\]]/i;

/** Removes case, spacing, punctuation, Homebox's `HB.` prefix, and a remark or currency. */
export function getHeadingKey(heading: string): string {
  const unprefixedHeading = heading.replace(/^\s*hb[\W_]*/i, '');
  const key = foldIdentifier(unprefixedHeading);
  if (key === '' || KNOWN_KEYS.has(key)) {
    return key;
  }
  const title = unprefixedHeading.replace(REMARK_PATTERN, '');
  const currencyLabel = findHeadingCurrencyLabel(title);
  return foldIdentifier(
    currencyLabel ? title.replace(currencyLabel, '').replace(/\bin\b/i, '') : title,
  );
}

export function matchColumns(headings: string[]): ColumnMapping {
  const headingKeys = headings.map(getHeadingKey);
  const mapping: ColumnMapping = headings.map(() => null);

  for (const { field, keys } of KEYS_BY_FIELD) {
    const matchingIndexes = keys.flatMap(key =>
      headingKeys.flatMap((headingKey, index) =>
        headingKey === key && !mapping[index] ? index : [],
      ),
    );
    for (const index of field === 'notes' ? matchingIndexes : matchingIndexes.slice(0, 1)) {
      mapping[index] = field;
    }
  }
  return mapping;
}

export function isKnownHeading(text: string): boolean {
  return KNOWN_KEYS.has(getHeadingKey(text));
}

export function countKnownHeadings(cells: string[]): number {
  return new Set(cells.map(getHeadingKey).filter(key => KNOWN_KEYS.has(key))).size;
}
