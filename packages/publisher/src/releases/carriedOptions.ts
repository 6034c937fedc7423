import type { CatalogueDb, CompanyForm } from '@forepeak/domain/catalogue/types';

/**
 * The options that a release takes from the previous one when they are omitted. Null means that the
 * release has none. On the command line, each has the forms `--NAME VALUE` and `--no-NAME`.
 */
export interface CarriedOptions {
  notice: string | null;
  form: CompanyForm | null;
}

const FIRST_RELEASE_OPTIONS: CarriedOptions = { notice: null, form: null };

export async function readCarriedOptions(catalogue: CatalogueDb): Promise<CarriedOptions> {
  const { notice } = await catalogue.getInfo();
  return { notice, form: await catalogue.getCompanyForm() };
}

export function resolveCarriedOptions(
  givenOptions: Partial<CarriedOptions>,
  previousOptions = FIRST_RELEASE_OPTIONS,
): CarriedOptions {
  const { notice = previousOptions.notice, form = previousOptions.form } = givenOptions;
  return { notice, form };
}

export function listOmittedOptions(givenOptions: Partial<CarriedOptions>): string[] {
  const names = Object.keys(FIRST_RELEASE_OPTIONS) as (keyof CarriedOptions)[];
  return names.filter(name => givenOptions[name] === undefined);
}
