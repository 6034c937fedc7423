/** Gives react-native-web's text inputs the `setSelection` method that they have on a phone. */
export function addSetSelectionMethod(): void {
  function setSelection(this: HTMLInputElement, start: number, end: number): void {
    const { value } = this;
    this.setSelectionRange(start, end);
    // A click places the caret after its focus event.
    setTimeout(() => this.value === value && this.setSelectionRange(start, end));
  }
  Object.assign(HTMLInputElement.prototype, { setSelection });
}
