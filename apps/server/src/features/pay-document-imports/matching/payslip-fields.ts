import { normalizePayrollNumber } from '@relais/contracts';

import type { TextLayout } from '../pdf/text-layout';
import { findLabelledValues, type LabelledField } from './find-labelled-values';

const NUMBER_SIGN = String.raw`(?:n ?[°o]\.?|numero)`;
const EMPLOYEE = String.raw`(?:du |de l['’]|de |d['’])?(?:salarie|interimaire|employe)(?:e|\(e\))?(?![a-z])`;
const PAYROLL_NUMBER_LABELS = [
  String.raw`matricules?(?![a-z])(?: ${EMPLOYEE}| (?:de )?paie| interne| rh)?(?: ${NUMBER_SIGN}(?![a-z]))?`,
  String.raw`(?:matr?|mle)(?= ?[.:])`,
  String.raw`${NUMBER_SIGN} ?${EMPLOYEE}`,
  String.raw`(?:payroll|employee) (?:number|no|id)\b`,
];

const MONTH = String.raw`janv(?:ier)?|fevr(?:ier)?|mars|avr(?:il)?|mai|juin|juil(?:let)?|aout|(?:sept|nov|dec)(?:embre)?|oct(?:obre)?`;
/** What an empty label can be followed by. */
const OTHER_NUMBERS = {
  date: String.raw`20\d\d-\d\d\b|\d\d-(?:\d\d-)?20\d\d\b|\d+/\d|\d\d? (?:${MONTH})\b`,
  quantity: String.raw`\d+[.,:]\d|\d+ ?(?:[€%]|(?:eur|euros?|h|heures)(?![a-z]| [a-z]| ?:))`,
  digitGroups: String.raw`\d{1,3} \d`,
  streetNumber: String.raw`\d+,? (?:rue|avenue|av|boulevard|bd|chemin|route|place|allee|impasse|quai|cours)\b`,
};
const OTHER_NUMBER = Object.values(OTHER_NUMBERS).join('|');
const PAYROLL_NUMBER = String.raw`(?!${OTHER_NUMBER})(?=[a-z-]*\d)[a-z\d]+(?:-[a-z\d]+)*`;
const POSTCODE_AND_CITY_PATTERN = /^\d{5} [a-z]/;
const LIST_SEPARATOR = / ?[,;/&] | et /;

const PAYROLL_NUMBER_FIELD: LabelledField = {
  labelPattern: new RegExp(String.raw`\b(?:${PAYROLL_NUMBER_LABELS.join('|')})`, 'g'),
  valuePattern: new RegExp(`^${PAYROLL_NUMBER}(?:(?:${LIST_SEPARATOR.source})${PAYROLL_NUMBER})*`),
  maxGapEm: 20,
};

/** `net à payer avant impôt` has no value under this label, because other words follow it. */
const NET_PAY_FIELD: LabelledField = {
  labelPattern:
    /\bnet (?:a payer|paye|pay)\b(?: au salarie| apres impots?(?: sur le revenu)?| \(?en (?:euros|€)\)?)*/g,
  valuePattern: /^-?\d{1,3}(?:[ .,]?\d{3})?[.,]\d{2}(?![.,]?\d)(?: ?(?:€|euros?|eur))?/,
  maxGapEm: Infinity,
};

interface PayslipFields {
  /** Distinct, as printed. */
  payrollNumbers: string[];
  /** The number may belong to another field, so its worker's name must confirm it. */
  needsName: boolean;
  netPayAmountsCents: number[];
}

export function readPayslipFields(layout: TextLayout): PayslipFields {
  const numberValues = findLabelledValues(layout, PAYROLL_NUMBER_FIELD);
  const numbers = numberValues.flatMap(({ text }) => text.split(LIST_SEPARATOR));
  const distinctNumbers = new Map(
    numbers.map((text) => [normalizePayrollNumber(text), text.toUpperCase()]),
  );
  return {
    payrollNumbers: [...distinctNumbers.values()],
    needsName:
      numberValues.length > 0 &&
      numberValues.every(
        ({ text, isDetached, followingText }) =>
          isDetached || POSTCODE_AND_CITY_PATTERN.test(text + followingText),
      ),
    // An amount has exactly two decimals, so its digits are its cents.
    netPayAmountsCents: findLabelledValues(layout, NET_PAY_FIELD).map(({ text }) =>
      Number(text.replace(/[^\d-]/g, '')),
    ),
  };
}
