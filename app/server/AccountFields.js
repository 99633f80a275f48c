import { useRef } from 'react';
import { TextField } from '../../components/TextField.js';

/** The server address and e-mail fields. `emailProps` set what the e-mail field's return key does. */
export function AccountFields(emailProps) {
  const emailRef = useRef(null);

  return (
    <>
      <TextField
        name="address"
        label="Server address"
        hint="For example qrh.airline.example"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => emailRef.current.focus()}
      />
      <TextField
        ref={emailRef}
        name="email"
        label="E-mail"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        submitBehavior="submit"
        {...emailProps}
      />
    </>
  );
}
