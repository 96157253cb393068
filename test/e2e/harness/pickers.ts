import type { Page } from '@playwright/test';

export function pickersOf(page: Page) {
  return {
    /** Answers the open date picker with a local `2001-03-14` or `2027-01-09 18:30`. */
    async pickDate(date: string) {
      const [year, month, day, hour, minute] = date.split(/\D/).map(Number);
      const picker = page.getByTestId('date-picker');
      const choose = (label: string, value: number) =>
        picker.getByLabel(label).selectOption({ value: String(value) });

      await choose('Year', year);
      await choose('Month', month - 1);
      await picker.getByRole('button', { name: String(day), exact: true }).click();
      if (hour !== undefined) {
        await choose('Hour', hour);
        await choose('Minute', minute);
      }
      await picker.getByRole('button', { name: 'Done' }).click();
    },

    /** Presses a button that opens the photo picker, and picks this file. */
    async pickPhoto(button, file) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
      await chooser.setFiles(file);
    },
  };
}
