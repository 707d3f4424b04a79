Feature: Directory and marketplace

  Scenario: Directory filter
    Given companies exist on floors 3 and 5
    When a member filters to floor 5 and an industry
    Then only matching companies are listed

  Scenario: Marketplace ownership
    Given a member of company X, and a listing of company Y
    When the member opens company Y's listing
    Then no edit control is shown
    And a direct request is refused
