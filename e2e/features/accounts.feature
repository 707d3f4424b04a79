Feature: Accounts

  Scenario: Sign-up and approval
    Given a new building with one manager
    When a person signs up with the building's join code
    Then they see that they are waiting for approval
    When the manager approves them
    Then their open app enters the building

  Scenario: Biometric fallback
    Given a member has enabled biometric unlock
    When recognition fails 3 times at the next launch
    Then the password form is shown
    And their password signs them in

  Scenario: Forgotten password
    Given a member is signed in on one phone
    When they set a new password on another phone with the emailed code
    Then the other phone enters the building
    And the first phone is signed out

  Scenario: Account deletion
    Given a member is signed in on one phone
    When they delete their account
    Then the phone shows Sign-in and holds nothing of the account
    And their password no longer signs them in
