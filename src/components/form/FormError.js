import Notice from '../Notice';

/** Shows the `errorMessage` of `useRequestForm`, if there is one. */
export default function FormError({ message }) {
  return message ? <Notice tone="danger" message={message} /> : null;
}
