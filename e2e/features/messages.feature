Feature: Messages

  Scenario: Offline message
    Given Ara and Bom have their conversation open
    And Ara's airplane mode is on
    When Ara sends "I'm in the basement"
    Then the message shows as pending
    When Ara reconnects
    Then the message is sent
    And Bom sees "I'm in the basement"

  Scenario: Read receipt
    Given Bom has an unread message from Ara
    When Bom opens the thread
    Then Ara sees "Read" under that message
